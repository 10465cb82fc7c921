// Adds, removes and reorders the rows of rows_form.html. The server reads them in page order.

const rows = document.getElementById("rows");
const addButton = document.getElementById("add-row");
let nextRowId = rows.children.length;

/** The pressed button is hidden once its row reaches an end, which would drop the focus. */
function focusAction(row, action) {
  row.querySelector(`[data-row-action=${action}]`).focus();
}

const ROW_ACTIONS = {
  moveUp: (row) => {
    row.after(row.previousElementSibling);
    if (!row.previousElementSibling) focusAction(row, "moveDown");
  },
  moveDown: (row) => {
    row.before(row.nextElementSibling);
    if (!row.nextElementSibling) focusAction(row, "moveUp");
  },
  remove: (row) => {
    row.remove();
    addButton.focus({ preventScroll: true });
  },
};

addButton.addEventListener("click", () => {
  const markup = document.getElementById("new-row").innerHTML;
  rows.insertAdjacentHTML("beforeend", markup.replaceAll("NEW_ROW_ID", nextRowId++));
  rows.lastElementChild.querySelector("input:not([type=hidden])").focus();
});

rows.addEventListener("click", ({ target }) => {
  ROW_ACTIONS[target.dataset.rowAction]?.(target.closest("[data-row]"));
});

addEventListener("load", () => {
  document.querySelector(".field-error")?.scrollIntoView({ block: "center" });
});
