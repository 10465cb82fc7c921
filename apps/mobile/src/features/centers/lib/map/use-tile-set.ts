import { useEffect, useState } from "react";

import { loadTileSet, type TileSet } from "./tiles";

interface TileSetState {
  tileSet?: TileSet;
  hasFailed?: boolean;
}

export function useTileSet(): TileSetState {
  const [state, setState] = useState<TileSetState>({});
  useEffect(() => {
    loadTileSet().then(
      (tileSet) => {
        setState({ tileSet });
      },
      () => {
        setState({ hasFailed: true });
      },
    );
  }, []);
  return state;
}
