import { expect, type Page } from "@playwright/test";

import type { Translate } from "./translate";

type SampleFile = { name: string; mimeType: string; buffer: Buffer };

const PDF_OBJECTS = [
  "<< /Type /Catalog /Pages 2 0 R >>",
  "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
  "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] >>",
];
// An APP1 segment whose one tag is Orientation = 6: "turn 90° clockwise to view".
const EXIF_ORIENTATION_6 = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

/** Builds a one-page PDF, enlarged by a comment of `paddingBytes`. */
export function buildPdf(paddingBytes = 200_000): SampleFile {
  let content = `%PDF-1.4\n%${"-".repeat(paddingBytes)}\n`;
  let crossReferences = "xref\n0 4\n0000000000 65535 f \n";
  for (const [index, object] of PDF_OBJECTS.entries()) {
    crossReferences += `${String(content.length).padStart(10, "0")} 00000 n \n`;
    content += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size 4 /Root 1 0 R >>\nstartxref\n${content.length}\n%%EOF\n`;
  const buffer = Buffer.from(content + crossReferences + trailer);
  return { name: "document.pdf", mimeType: "application/pdf", buffer };
}

/** Builds a 4000 × 2500 photo of a card, stored sideways as phone cameras do. */
export async function buildPhoto(page: Page): Promise<SampleFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2500, height: 4000 });
    const context = canvas.getContext("2d")!;
    context.setTransform(0, -10, 10, 0, 0, 4000);
    for (const [color, x, y, width, height] of [
      ["#f7f8fc", 0, 0, 400, 250],
      ["#1d3a6e", 0, 0, 400, 56],
      ["#c5cad8", 20, 80, 110, 145],
      ["#c5cad8", 155, 90, 210, 16],
      ["#c5cad8", 155, 130, 160, 16],
      ["#c5cad8", 155, 170, 190, 16],
    ] as const) {
      context.fillStyle = color;
      context.fillRect(x, y, width, height);
    }
    Object.assign(context, { fillStyle: "white", font: "bold 22px sans-serif" });
    context.fillText("SAMPLE ID", 20, 36);
    return canvas.toDataURL("image/jpeg");
  });
  const jpeg = Buffer.from(dataUrl.split(",")[1]!, "base64");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

/** Picks `file` from the open source sheet. */
export async function chooseFile(page: Page, t: Translate, file: SampleFile): Promise<void> {
  const source = file.mimeType === "application/pdf" ? "files" : "library";
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: t(`documents:source.${source}`) }).click(),
  ]);
  await fileChooser.setFiles(file);
}

export function confirmUpload(page: Page, t: Translate): Promise<void> {
  return page.getByRole("button", { name: t("documents:preview.upload"), exact: true }).click();
}

/** Uploads a PDF for the checklist row named `title`, in three taps. */
export async function uploadDocument(
  page: Page,
  t: Translate,
  title: string | RegExp,
): Promise<void> {
  const row = page.getByRole("button", { name: title });
  await row.click();
  await chooseFile(page, t, buildPdf());
  await confirmUpload(page, t);
  await expect(row).toContainText(t("documents:status.uploaded"));
}

/** Opens and signs the seeded agreement from a list of forms, in either language. */
export async function signAgreement(page: Page, t: Translate): Promise<void> {
  await page.getByRole("button", { name: /Program agreement|Acuerdo del programa/ }).click();
  await page.getByRole("checkbox", { name: /the terms|los términos/ }).click();
  await page.getByRole("checkbox", { name: /my results|mis resultados/ }).click();
  await page.getByRole("textbox", { name: /Signature|Firma/ }).fill("Jordan Sample");
  await page.getByRole("button", { name: t("forms:signAndSubmit") }).click();
}

/** Submits both seeded forms of any program from a list of forms, in either language. */
export async function fillForms(page: Page, t: Translate): Promise<void> {
  await signAgreement(page, t);
  const secondForm = page.getByRole("button", { name: /Vehicle|vehículo|schedule|Horario/ });
  const isVehicleForm = /Vehicle|vehículo/.test(await secondForm.innerText());
  await secondForm.click();
  if (isVehicleForm) {
    await page.getByRole("textbox", { name: /Year|Año/ }).fill("2018");
    await page.getByRole("textbox", { name: /Make and model|Marca y modelo/ }).fill("Honda Civic");
  }
  await page.getByRole("radio", { name: /^(I do|Mío|Days|De día)$/ }).click();
  await page.getByRole("radio", { name: /^(Key|Con llave|Evening|Noche)$/ }).click();
  await page.getByRole("button", { name: t("forms:submit"), exact: true }).click();
  await expect(secondForm).toContainText(t("forms:status.submitted"));
}
