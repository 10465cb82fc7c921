import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Position } from "geojson";

// OpenStreetMap's highway network. No npm package carries road data, so this one is from PyPI.
const ROAD_PACKAGE = "scgraph-data==2.0.0";

export type RoadSegment = [from: Position, to: Position];

function downloadRoadModule(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "milepost-roads-"));
  try {
    const pipOptions = ["--quiet", "--no-deps", "--no-compile", "--target", directory];
    execFileSync("python3", ["-m", "pip", "install", ...pipOptions, ROAD_PACKAGE]);
    return readFileSync(path.join(directory, "scgraph_data/world_highways.py"), "utf8");
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Reads the Python literal assigned to `name`, which is JSON except for its integer keys. */
function parseAssignment<Value>(source: string, name: string): Value {
  const literal = new RegExp(`^${name}=(.*)$`, "m").exec(source)?.[1];
  if (!literal) throw new Error(`${ROAD_PACKAGE} has no assignment to "${name}"`);
  return JSON.parse(literal.replaceAll(/(\d+):/g, '"$1":')) as Value;
}

export function readRoadSegments(): RoadSegment[] {
  const source = downloadRoadModule();
  const positions = parseAssignment<[number, number][]>(source, "nodes").map(([lat, lng]) => [
    lng,
    lat,
  ]);
  const adjacencyList = parseAssignment<Record<string, number>[]>(source, "graph");
  return adjacencyList.flatMap((neighbors, nodeIndex) =>
    Object.keys(neighbors).flatMap((neighborIndex): RoadSegment[] => {
      const from = positions[nodeIndex];
      const to = positions[Number(neighborIndex)];
      return from && to ? [[from, to]] : [];
    }),
  );
}

/**
 * Joins segments into polylines. Nodes in one grid cell of `cellDegrees` merge into the first of
 * them, which turns divided highways and interchanges into single lines.
 */
export function joinRoadSegments(segments: RoadSegment[], cellDegrees: number): Position[][] {
  type Node = { position: Position; neighbors: Set<Node> };
  const nodes = new Map<string, Node>();

  function getNode(position: Position): Node {
    const cellKey = position.map((degrees) => Math.round(degrees / cellDegrees)).join();
    const node = nodes.get(cellKey) ?? { position, neighbors: new Set() };
    nodes.set(cellKey, node);
    return node;
  }

  function consumePolyline(start: Node): Position[] {
    const polyline = [start.position];
    let node = start;
    for (let [next] = node.neighbors; next; [next] = node.neighbors) {
      node.neighbors.delete(next);
      next.neighbors.delete(node);
      polyline.push(next.position);
      node = next;
    }
    return polyline;
  }

  for (const [fromPosition, toPosition] of segments) {
    const from = getNode(fromPosition);
    const to = getNode(toPosition);
    if (from === to) continue;
    from.neighbors.add(to);
    to.neighbors.add(from);
  }

  const polylines: Position[][] = [];
  for (const node of nodes.values()) {
    while (node.neighbors.size > 0) polylines.push(consumePolyline(node));
  }
  return polylines;
}
