export { NotesScreen } from "./screens/notes-screen";
