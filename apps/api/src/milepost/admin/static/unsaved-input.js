// Asks before text typed into a form is lost, by leaving the page or by Escape in the dialog.

const formDialog = document.getElementById("form-dialog");
// A refused form holds input that was never saved.
let hasUnsavedInput = document.querySelector("[data-form-panel] .field-error") !== null;

document.addEventListener("input", (event) => {
  // Only typing has an input type; a checkbox or a choice is quick to set again.
  if (event.inputType && event.target.form?.matches("[data-form-panel]")) hasUnsavedInput = true;
});

document.addEventListener("submit", ({ target: form }) => {
  if (form.matches("[data-form-panel]")) hasUnsavedInput = false;
});

document.addEventListener("click", ({ target }) => {
  if (target.closest("[data-close-dialog]")) hasUnsavedInput = false;
});

formDialog.addEventListener("cancel", (event) => {
  if (hasUnsavedInput && !confirm("Discard what you typed?")) event.preventDefault();
});
formDialog.addEventListener("close", () => (hasUnsavedInput = false));

addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput) event.preventDefault();
});
