const renderedItemsByListId = new Map();

export function cloneTemplate(name) {
  return document.getElementById(`${name}-template`).content.firstElementChild.cloneNode(true);
}

/** Writes `values` into the `data-field` elements of `root`, as text and never as markup. */
export function fillFields(root, values) {
  for (const element of root.querySelectorAll('[data-field]')) {
    const text = values[element.dataset.field];
    // Rewriting equal text would clear the user's selection.
    if (element.textContent !== text) element.textContent = text;
  }
}

/** Renders `items` with the template that is named after the list, if they have changed. */
export function renderList(listId, items) {
  const serializedItems = JSON.stringify(items);
  if (renderedItemsByListId.get(listId) === serializedItems) return;
  renderedItemsByListId.set(listId, serializedItems);

  const rows = items.map((item) => {
    const row = cloneTemplate(listId);
    fillFields(row, item);
    return row;
  });
  document.getElementById(listId).replaceChildren(...rows);
}
