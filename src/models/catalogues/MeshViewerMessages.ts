export interface MeshHotspot {
  nodeId: string;
  text: string;
  /** For screen readers. */
  label: string;
}

export interface MeshMarks {
  selectedNodeId: string | null;
  /** Other nodes are drawn in grey. */
  listedNodeIds: string[];
  /** Where two overlap, the earlier one is shown. */
  hotspots: MeshHotspot[];
}

/** From the app to the 3D page. `open` draws the bytes that `write` has delivered. */
export type MeshCommand =
  | { type: 'allocate'; size: number }
  | { type: 'write'; offset: number; base64: string }
  | { type: 'open'; explodeLabel: string }
  | { type: 'mark'; marks: MeshMarks }
  | { type: 'fit'; target: 'all' | 'selection' };

/** `nodePath` runs from the tapped node up to the top level, and is empty for the background. */
export type MeshReport =
  | { type: 'ready' | 'drawn' | 'failed' }
  | { type: 'tapped'; nodePath: string[] };
