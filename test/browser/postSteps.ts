import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { commentRoutes, postRoutes, relationshipRoutes, type PostInput } from '@derkenar/contract';
import type { FileChooser, Locator, Page } from '@playwright/test';
import type { Reader } from '../harness/readers';
import { REPOSITORY_DIRECTORY } from '../support/paths';

export const PHOTO_PATHS = ['icon.png', 'adaptive-icon.png'].map(name =>
  path.join(REPOSITORY_DIRECTORY, 'app/assets', name),
);

export function createPost(author: Reader, text: string, fields: Partial<PostInput> = {}) {
  return author.call(postRoutes.createPost, {
    body: { idempotencyKey: randomUUID(), text, ...fields },
  });
}

export function createComment(author: Reader, postId: string, text: string, parentId?: string) {
  return author.call(commentRoutes.createComment, {
    params: { id: postId },
    body: { idempotencyKey: randomUUID(), text, parentId },
  });
}

export function followReader(follower: Reader, followee: Reader) {
  return follower.call(relationshipRoutes.followUser, { params: { id: followee.id } });
}

export async function listOwnPosts(reader: Reader) {
  const params = { id: reader.id };
  return (await reader.call(postRoutes.listUserPosts, { params, query: {} })).items;
}

/** Returns the visible post or comment that contains `text`. */
export function getArticle(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses a button of the sheet or dialog named `title`. */
export function pressDialogButton(page: Page, title: string, name: string | RegExp) {
  return getButton(page.getByRole('dialog', { name: title, exact: true }), name).click();
}

export async function startPost(page: Page, text: string) {
  await getButton(page, 'Yeni gönderi').click();
  await page.getByLabel('Gönderi metni').fill(text);
}

export async function attachPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Galeriden seç').click();
  await (await fileChooser).setFiles(files);
  await getButton(page, '1. fotoğrafı kaldır').waitFor();
}

export async function attachBook(page: Page, query: string, title: string) {
  await getButton(page, 'Kitap ekle').click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('button', { name: title }).first().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
