import { conversationRoutes, type MessageInput } from '@derkenar/contract';
import { storeMessage } from '@derkenar/server/testing/clubs';
import type { TestServer } from '@derkenar/server/testing/testServer';
import type { Page } from '@playwright/test';
import type { AppServer } from '../harness/appServer';
import type { Reader } from '../harness/readers';
import { getButton } from './postSteps';

export const RETRY_LABEL = 'Gönderilemedi, yeniden denemek için dokun';

export function createMessage(
  server: AppServer,
  sender: Reader,
  channelId: string,
  text: string,
  fields: Partial<MessageInput> = {},
) {
  return storeMessage(server as unknown as TestServer, sender, channelId, { text, ...fields });
}

export async function createConversation(reader: Reader, otherReader: Reader) {
  return (
    await reader.call(conversationRoutes.openConversation, { body: { userId: otherReader.id } })
  ).id;
}

/** Returns the messages that contain `text`, in a quote too. */
export function getMessage(page: Page, text: string | RegExp) {
  return page.getByTestId('message').filter({ hasText: text });
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Mesaj', exact: true });
}

export async function sendText(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Gönder').click();
}

export function openMessageMenu(page: Page, text: string) {
  return getButton(getMessage(page, text), /Mesaj seçenekleri/).click();
}

/** Presses a button of the open sheet or dialog, and waits for that one to close. */
export async function chooseOption(page: Page, title: string | RegExp, name: string | RegExp) {
  const dialog = page.getByRole('dialog', { name: title });
  await getButton(dialog, name).click();
  await dialog.waitFor({ state: 'hidden' });
}

/** Opens a channel from the club's home. */
export function openChannel(page: Page, name = 'genel') {
  return getButton(page, new RegExp(`^${name}`)).click();
}
