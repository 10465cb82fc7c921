// Asks before a form marked `data-unsaved` is lost, by leaving the page or by Escape in the dialog.

const formDialog = document.getElementById("form-dialog");

function hasUnsavedInput() {
  return document.querySelector("[data-form-panel][data-unsaved]") !== null;
}

function setUnsaved(element, isUnsaved) {
  element.closest("[data-form-panel]")?.toggleAttribute("data-unsaved", isUnsaved);
}

document.addEventListener("input", ({ inputType, target }) => {
  // Only typing has an input type; a checkbox or a choice is quick to set again.
  if (inputType) setUnsaved(target, true);
});
document.addEventListener("submit", ({ target }) => setUnsaved(target, false));
document.addEventListener("click", ({ target }) => {
  if (target.closest("[data-close-dialog]")) setUnsaved(target, false);
});

formDialog.addEventListener("cancel", (event) => {
  if (hasUnsavedInput() && !confirm("Discard what you typed?")) event.preventDefault();
});
formDialog.addEventListener("close", () => formDialog.replaceChildren());

addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput()) event.preventDefault();
});
