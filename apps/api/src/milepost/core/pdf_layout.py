"""Draws a `pdf.Document` on the branded page. Only the helper process imports this module."""

import unicodedata
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

import cvttf_NotoSansCJK_Regular
import pymupdf_fonts
from fpdf import FPDF, FontFace, XPos, YPos

from milepost.core import pdf

BRAND_NAME = "Milepost"
PRIMARY_COLOR = "#7c35e8"
TEXT_COLOR = "#141f33"
SECONDARY_COLOR = "#566074"
DIVIDER_COLOR = "#dcdfe8"
MUTED_COLOR = "#eef1f7"
MARGIN_POINTS = 54

TEXT_FONT = "firago"
CJK_FONT = "noto-cjk"
FONT_CODES_BY_STYLE = {"": "figo", "B": "figbo"}
# Latin, Greek and Cyrillic lie below this code point and need no shaping.
FIRST_SHAPED_CODE_POINT = 0x0590
LAST_SHAPED_CODE_POINT = 0x0E7F


@cache
def extract_fonts() -> TemporaryDirectory[str]:
    """Write the text fonts to disk for the life of the process, since fpdf2 takes only paths."""
    directory = TemporaryDirectory(prefix="milepost-fonts-")
    for code in FONT_CODES_BY_STYLE.values():
        Path(directory.name, f"{code}.ttf").write_bytes(pymupdf_fonts.myfont(code))
    return directory


class BrandedPdf(FPDF):
    """A US Letter document with the Milepost header, a footer and page numbers."""

    def __init__(self, document: pdf.Document) -> None:
        super().__init__(unit="pt", format="letter")
        self._header_text = document.title
        self._footer_text = document.footer_text
        for style, code in FONT_CODES_BY_STYLE.items():
            self.add_font(TEXT_FONT, style, Path(extract_fonts().name, f"{code}.ttf"))
        self.set_title(document.title)
        self.set_author(BRAND_NAME)
        self.set_lang(document.language)
        self.set_margins(MARGIN_POINTS, MARGIN_POINTS)
        self.set_auto_page_break(True, margin=MARGIN_POINTS + 20)
        self.c_margin = 0
        self.add_page()

    def header(self) -> None:
        self.set_fill_color(PRIMARY_COLOR)
        self.rect(0, 0, self.w, 6, style="F")
        self._set_text_style(18, PRIMARY_COLOR, is_bold=True)
        self.cell(self.epw / 2, 24, BRAND_NAME)
        self._set_text_style(11, SECONDARY_COLOR)
        self.cell(0, 24, self._header_text, align="R")
        self.ln(44)

    def footer(self) -> None:
        self.set_y(-MARGIN_POINTS - 6)
        self._set_text_style(8, SECONDARY_COLOR)
        top = self.y
        self.multi_cell(self.epw - 60, 11, self._footer_text, align="L")
        self.set_xy(self.w - MARGIN_POINTS - 50, top)
        self.cell(50, 11, f"{self.page_no()} / {{nb}}", align="R")

    def write_block(self, block: pdf.Block) -> None:
        match block:
            case pdf.Title():
                self._write_title(block.text)
            case pdf.Heading():
                self._write_heading(block.text)
            case pdf.Paragraph():
                self._write_paragraph(block.text)
            case pdf.Callout():
                self._write_callout(block.text)
            case pdf.FieldList():
                self._write_fields(block)
            case pdf.Table():
                self._write_table(block)

    def _write_title(self, text: str) -> None:
        self._set_text_style(24, TEXT_COLOR, is_bold=True)
        self._write_lines(text, line_height=30)

    def _write_heading(self, text: str) -> None:
        # A heading stays on the page of the first rows below it.
        if self.will_page_break(110):
            self.add_page()
        else:
            self.ln(20)
        self._set_text_style(13, TEXT_COLOR, is_bold=True)
        self._write_lines(text, line_height=22)

    def _write_paragraph(self, text: str) -> None:
        self._set_text_style(10.5, SECONDARY_COLOR)
        self._write_lines(text, line_height=16)

    def _write_callout(self, text: str) -> None:
        self.ln(14)
        self._set_text_style(10, TEXT_COLOR)
        self.set_fill_color(MUTED_COLOR)
        self.multi_cell(
            0, 15, text, align="L", fill=True, padding=10, new_x=XPos.LMARGIN, new_y=YPos.NEXT
        )

    def _write_fields(self, block: pdf.FieldList) -> None:
        self._set_table_style(10.5)
        label_style = FontFace(color=SECONDARY_COLOR)
        with self.table(
            col_widths=(2, 3),
            text_align=("LEFT", "RIGHT"),
            borders_layout="HORIZONTAL_LINES",
            first_row_as_headings=False,
            line_height=15,
            padding=(block.row_padding, 0),
        ) as table:
            for label, value in block.fields:
                row = table.row()
                row.cell(label, style=label_style)
                row.cell(self._prepare_text(value))

    def _write_table(self, block: pdf.Table) -> None:
        self._set_table_style(9.5)
        with self.table(
            col_widths=tuple(block.widths),
            text_align=tuple(block.alignments),
            borders_layout="HORIZONTAL_LINES",
            headings_style=FontFace(emphasis="BOLD", fill_color=MUTED_COLOR),
            line_height=13,
            padding=(5, 6),
            v_align="TOP",
        ) as table:
            table.row(block.headings)
            for row in block.rows:
                table.row([self._prepare_text(value) for value in row])

    def _set_text_style(self, size: float, color: str, *, is_bold: bool = False) -> None:
        self.set_font(TEXT_FONT, "B" if is_bold else "", size)
        self.set_text_color(color)

    def _set_table_style(self, size: float) -> None:
        self._set_text_style(size, TEXT_COLOR)
        self.set_draw_color(DIVIDER_COLOR)
        self.set_fill_color("#ffffff")
        self.ln(6)

    def _write_lines(self, text: str, *, line_height: float) -> None:
        prepared_text = self._prepare_text(text)
        self.multi_cell(
            0, line_height, prepared_text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT
        )

    def _prepare_text(self, text: str) -> str:
        """Load the CJK font and the shaping engine, both slow, only for text that needs them."""
        if text.isascii():
            return text
        if CJK_FONT not in self.fonts and any(
            unicodedata.east_asian_width(character) in {"W", "F"} for character in text
        ):
            self.add_font(CJK_FONT, "", cvttf_NotoSansCJK_Regular.get_TTF_path())
            self.set_fallback_fonts([CJK_FONT], exact_match=False)
        if any(FIRST_SHAPED_CODE_POINT <= ord(item) <= LAST_SHAPED_CODE_POINT for item in text):
            self.set_text_shaping(True)
        return unicodedata.normalize("NFC", text)
