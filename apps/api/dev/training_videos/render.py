"""Draws each lesson as an animated MP4. Needs `npm ci` (Lucide icons) and ffmpeg with librsvg."""

import math
import re
import subprocess
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.training_videos.lessons import LESSONS, SCENE_DURATION_SEC, Lesson

FRAME_RATE = 24
WIDTH, HEIGHT = 960, 540
STEP_SPACING = 620
TRANSITION_SEC = 0.8
ICON_DIRECTORY = Path(__file__).parents[4] / "node_modules/lucide-react-native/dist/esm/icons"
# H.264 in yuv420p with the index first is what iOS, Android and browsers all stream.
ENCODER_OPTIONS = "-c:v libx264 -crf 27 -pix_fmt yuv420p -g 96 -movflags +faststart"


@cache
def read_icon(name: str) -> str:
    """Return the SVG elements of a Lucide icon, which are drawn on a 24-unit square."""
    source = next(ICON_DIRECTORY.glob(f"{name}.*js")).read_text()
    elements = []
    for tag, properties in re.findall(r'\[\s*"(\w+)",\s*\{(.*?)\}\s*\]', source, re.DOTALL):
        attributes = re.findall(r'(\w+): ("[^"]*")', properties)
        elements.append(f"<{tag} {' '.join(map('='.join, attributes))}/>")
    return "".join(elements)


def draw_step(lesson: Lesson, index: int, time_sec: float) -> str:
    pulse = time_sec / 2 % 1
    return f"""<g transform="translate({index * STEP_SPACING} 0)">
      <circle r="{140 + 70 * pulse}" fill="white" opacity="{0.2 * (1 - pulse)}"/>
      <circle r="140" fill="white"/>
      <g transform="scale(6) translate(-12 -12)" fill="none" stroke="{lesson.gradient[1]}"
        stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"
        >{read_icon(lesson.scenes[index].icon)}</g>
      <circle cx="-104" cy="-104" r="36" fill="{lesson.gradient[0]}"/>
      <text x="-104" y="-90" fill="white" text-anchor="middle" font-family="Roboto, sans-serif"
        font-size="40" font-weight="bold">{index + 1}</text>
    </g>"""


def draw_frame(lesson: Lesson, time_sec: float) -> str:
    """Draw the steps as posts along a road that moves on at the start of each scene."""
    scene_index, scene_time_sec = divmod(time_sec, SCENE_DURATION_SEC)
    remaining_travel = (1 + math.cos(math.pi * min(1, scene_time_sec / TRANSITION_SEC))) / 2
    offset = max(0, scene_index - remaining_travel) * STEP_SPACING
    road = f'd="M-{WIDTH} 0H{len(lesson.scenes) * STEP_SPACING}" stroke="white"'
    steps = "".join(draw_step(lesson, index, time_sec) for index in range(len(lesson.scenes)))
    return f"""<svg xmlns="http://www.w3.org/2000/svg" width="{WIDTH}" height="{HEIGHT}">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="{lesson.gradient[0]}"/>
        <stop offset="1" stop-color="{lesson.gradient[1]}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#background)"/>
      <g transform="translate({WIDTH / 2 - offset} {HEIGHT / 2 - 30})">
        <path {road} stroke-width="96" opacity="0.12"/>
        <path {road} stroke-width="6" stroke-dasharray="26 26" stroke-linecap="round"/>
        {steps}
      </g>
    </svg>"""


def render_lesson(lesson: Lesson) -> None:
    with TemporaryDirectory() as frame_directory:
        for index in range(len(lesson.scenes) * SCENE_DURATION_SEC * FRAME_RATE):
            frame_path = Path(frame_directory, f"{index}.svg")
            frame_path.write_text(draw_frame(lesson, index / FRAME_RATE))
        command = ["ffmpeg", "-y", "-v", "error", "-framerate", str(FRAME_RATE)]
        command += ["-i", f"{frame_directory}/%d.svg", *ENCODER_OPTIONS.split()]
        subprocess.run([*command, lesson.video_path], check=True)


if __name__ == "__main__":
    for sample_lesson in LESSONS:
        render_lesson(sample_lesson)
