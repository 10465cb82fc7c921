export const en = {
  title: "Training",
  intro: "Short videos on what to expect. You can stop and pick up where you left off.",
  empty: { title: "No videos for your program", message: "New ones will appear here." },
  completed: "Completed",
  watched: "{{percent}}% watched",
  play: "Play",
  pause: "Pause",
  resume: "Resume at {{time}}",
  transcript: "Transcript",
  offline: "Offline · videos need a connection",
  playbackFailed: "This video didn't load. Check your signal.",
};
