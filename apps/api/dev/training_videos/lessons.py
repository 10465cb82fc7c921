"""The sample lessons. Their pictures hold no words, so the captions serve both languages."""

from dataclasses import dataclass
from pathlib import Path

from milepost.accounts.models import ProgramType
from milepost.core.i18n import Language, Text

SCENE_DURATION_SEC = 4


@dataclass(frozen=True)
class Scene:
    icon: str
    """The name of a Lucide icon."""
    caption: Text


@dataclass(frozen=True)
class Lesson:
    name: str
    title: Text
    program_types: tuple[ProgramType, ...]
    gradient: tuple[str, str]
    scenes: tuple[Scene, ...]

    @property
    def video_path(self) -> Path:
        return Path(__file__).with_name(f"{self.name}.mp4")

    def build_captions(self, language: Language) -> str:
        cues = [
            f"00:{index * SCENE_DURATION_SEC:02}.000 --> "
            f"00:{(index + 1) * SCENE_DURATION_SEC:02}.000\n{scene.caption.translate(language)}"
            for index, scene in enumerate(self.scenes)
        ]
        return "\n\n".join(["WEBVTT", *cues])


def build_scene(icon: str, en: str, es: str) -> Scene:
    return Scene(icon, Text(en=en, es=es))


LESSONS = (
    Lesson(
        name="first-visit",
        title=Text(en="Your first visit", es="Su primera cita"),
        program_types=tuple(ProgramType),
        gradient=("#1f1640", "#7c35e8"),
        scenes=(
            build_scene(
                "id-card",
                "Bring your photo ID and your court or DMV papers.",
                "Traiga su identificación con foto y sus papeles del tribunal o del DMV.",
            ),
            build_scene(
                "clock",
                "Arrive ten minutes early. Plan on about an hour and a half.",
                "Llegue diez minutos antes. Calcule una hora y media.",
            ),
            build_scene(
                "user-check",
                "A technician will practice a test with you before you leave.",
                "Un técnico practicará una prueba con usted antes de que se vaya.",
            ),
        ),
    ),
    Lesson(
        name="taking-a-test",
        title=Text(en="Taking a test", es="Cómo hacer una prueba"),
        program_types=tuple(ProgramType),
        gradient=("#0f1b33", "#3566c4"),
        scenes=(
            build_scene(
                "timer",
                "Wait 15 minutes after food, gum or mouthwash.",
                "Espere 15 minutos después de comer, mascar chicle o usar enjuague bucal.",
            ),
            build_scene(
                "glass-water", "Rinse your mouth with water.", "Enjuáguese la boca con agua."
            ),
            build_scene(
                "wind",
                "Take a deep breath and blow steadily until the tone stops.",
                "Respire hondo y sople sin parar hasta que termine el tono.",
            ),
            build_scene(
                "circle-check",
                "Wait for the result on the screen.",
                "Espere el resultado en la pantalla.",
            ),
        ),
    ),
    Lesson(
        name="avoiding-a-lockout",
        title=Text(en="Avoiding a lockout", es="Cómo evitar un bloqueo"),
        program_types=(ProgramType.interlock, ProgramType.mobile),
        gradient=("#0b2a26", "#0f766e"),
        scenes=(
            build_scene(
                "calendar-check",
                "Book each calibration before its due date.",
                "Reserve cada calibración antes de su fecha límite.",
            ),
            build_scene(
                "battery-charging",
                "Keep the battery charged, and tell us before any repair.",
                "Mantenga la batería cargada y avísenos antes de cualquier reparación.",
            ),
            build_scene(
                "phone",
                "If the device locks, open this app or call us.",
                "Si el dispositivo se bloquea, abra esta app o llámenos.",
            ),
        ),
    ),
)
