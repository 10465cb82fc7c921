"""The content of a PDF, as plain data. `pdf_layout` draws it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from milepost.core.helper_process import run_in_helper_process

Alignment = Literal["LEFT", "RIGHT"]


@dataclass(frozen=True)
class Title:
    text: str


@dataclass(frozen=True)
class Heading:
    text: str


@dataclass(frozen=True)
class Paragraph:
    text: str


@dataclass(frozen=True)
class Callout:
    text: str


@dataclass(frozen=True)
class FieldList:
    """Divided rows, each with a label on the left and its value on the right."""

    fields: Sequence[tuple[str, str]]
    row_padding: float = 8


@dataclass(frozen=True)
class Table:
    """`headings` repeat on each page, and `widths` are proportions."""

    headings: Sequence[str]
    rows: Sequence[Sequence[str]]
    widths: Sequence[float]
    alignments: Sequence[Alignment]


Block = Title | Heading | Paragraph | Callout | FieldList | Table


@dataclass(frozen=True)
class Document:
    title: str
    footer_text: str
    language: str
    blocks: Sequence[Block]


async def render_pdf(document: Document) -> bytes:
    return await run_in_helper_process(draw_document, document)


def draw_document(document: Document) -> bytes:
    # Imported here, so that only the helper process loads fpdf2 and fontTools (30 MB).
    from milepost.core.pdf_layout import BrandedPdf

    pdf = BrandedPdf(document)
    for block in document.blocks:
        pdf.write_block(block)
    return bytes(pdf.output())
