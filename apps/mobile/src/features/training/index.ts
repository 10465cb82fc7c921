export { TrainingList } from "./components/training-list";
export { TrainingScreen } from "./screens/training-screen";
export { VideoScreen } from "./screens/video-screen";
