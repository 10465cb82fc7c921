.program-list table { min-width: 40rem; table-layout: fixed; }
.program-list th:first-child { width: 30%; }
.program-list th:nth-child(2):nth-last-child(3) { width: 34%; }
.program-list th:last-child { width: 11rem; }
.alert-previews { display: grid; grid-template-columns: repeat(auto-fit, minmax(16rem, 1fr)); column-gap: 1rem; }
.field:not(.field-half) fieldset:has([type="checkbox"]) .form-check { display: inline-block; margin-right: 1rem; }

.editor-rows { counter-reset: row; }
.editor-row { position: relative; margin-top: 1rem; padding: 1rem; border: 1px solid var(--divider); border-radius: 16px; counter-increment: row; }
.editor-row > legend { float: left; width: auto; margin: 0; font-size: 1rem; font-weight: 600; line-height: 1.875rem; }
.editor-row > legend::after { content: " " counter(row); }
.editor-row-actions { display: flex; clear: none; flex-wrap: wrap; justify-content: flex-end; gap: 0.375rem; }
.editor-row:first-child [data-row-action="moveUp"],
.editor-row:last-child [data-row-action="moveDown"],
.editor-row:not(:has([value="choice"]:checked)) .choice-inputs { display: none; }
.editor-row summary { width: fit-content; color: var(--primary); font-weight: 600; }
.question-inputs .field:has([type="checkbox"]) { align-self: end; padding-bottom: 0.625rem; }
.field-grid.period-inputs { grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr)); }
.period-inputs .field { grid-column: auto; }
