// Adds, removes and reorders the rows of rows_form.html. The server reads them in page order.

const rows = document.getElementById("rows");
const addButton = document.getElementById("add-row");
let nextRowId = rows.children.length;
// A refused form holds input that was never saved.
let hasUnsavedInput = document.querySelector("[role=alert]") !== null;

const ROW_ACTIONS = {
  moveUp: (row) => row.after(row.previousElementSibling),
  moveDown: (row) => row.before(row.nextElementSibling),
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

addButton.form.addEventListener("input", () => (hasUnsavedInput = true));
addButton.form.addEventListener("submit", () => (hasUnsavedInput = false));
addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput) event.preventDefault();
});
addEventListener("load", () => {
  document.querySelector(".field-error")?.scrollIntoView({ block: "center" });
});
