export { TrainingList } from "./components/training-list";
export { useTrainingSummary } from "./lib/use-training-summary";
export { TrainingScreen } from "./screens/training-screen";
export { VideoScreen } from "./screens/video-screen";
