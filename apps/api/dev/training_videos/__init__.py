"""Sample training videos. `python -m dev.training_videos.render` draws them again."""
