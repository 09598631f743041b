import { createElement as createSvg, type IconNode } from 'lucide';

/** Strings among `children` become text nodes, never markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

export function createIcon(icon: IconNode, label?: string): HTMLElement {
  const attributes: Record<string, string> = label
    ? { role: 'img', 'aria-label': label }
    : { 'aria-hidden': 'true' };
  return createElement('span', { class: 'icon', ...attributes }, createSvg(icon));
}

export function createButton(
  className: string,
  onClick: () => void,
  ...children: (Node | string)[]
): HTMLButtonElement {
  const button = createElement('button', { class: className }, ...children);
  button.addEventListener('click', onClick);
  return button;
}

/** Writing equal text again would make a screen reader repeat a live region. */
export function setText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

export interface View<State> {
  element: HTMLElement;
  update(state: State): void;
}

export interface ItemView<Item> extends View<Item> {
  dispose(): void;
}

/** Returns a function that keeps one view in `container` for each key, in the order of the items. */
export function createKeyedList<Item>(
  container: HTMLElement,
  createView: () => ItemView<Item>,
): (itemsByKey: Map<string, Item>) => void {
  const views = new Map<string, ItemView<Item>>();
  return itemsByKey => {
    for (const [key, view] of views) {
      if (itemsByKey.has(key)) continue;
      views.delete(key);
      view.element.remove();
      view.dispose();
    }
    [...itemsByKey].forEach(([key, item], index) => {
      const view = views.get(key) ?? createView();
      views.set(key, view);
      const occupant = container.children.item(index);
      if (occupant !== view.element) container.insertBefore(view.element, occupant);
      view.update(item);
    });
  };
}
