from milepost.core.errors import UnprocessableError
from milepost.core.i18n import Text


class InvalidVideoError(UnprocessableError):
    code = "invalid_video"
    field = "video"
    message = Text(
        en="Upload an MP4 file (H.264) that is from one second to two hours long.",
        es="Suba un archivo MP4 (H.264) de entre un segundo y dos horas.",
    )


class InvalidCaptionsError(UnprocessableError):
    code = "invalid_captions"
    field = "captions"
    message = Text(
        en="The captions hold no cue. Upload a WebVTT or SRT file.",
        es="Los subtítulos están vacíos. Suba un archivo WebVTT o SRT.",
    )
