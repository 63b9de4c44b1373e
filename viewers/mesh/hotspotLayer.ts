import { debounce } from 'es-toolkit';
import type { Vector2 } from 'three';
import type {
  MeshHotspot,
  MeshMarks,
} from '@models/catalogues/MeshViewerMessages';
import { findVisibleAnchors } from './anchors';
import type { MachineObject } from './machineObject';
import type { Viewport } from './viewport';

/** The size of a hotspot's touch target. */
const MIN_GAP_PIXELS = 44;
/** More would cover the machine. */
const MAX_SHOWN_COUNT = 16;
const LAYOUT_DELAY_MS = 120;

/** Numbered buttons that point at the visible parts. */
export class HotspotLayer {
  private readonly buttons = new Map<string, HTMLButtonElement>();
  private readonly scheduleLayout = debounce(
    () => this.updateLayout(),
    LAYOUT_DELAY_MS,
  );
  private marks: Omit<MeshMarks, 'listedNodeIds'> = {
    selectedNodeId: null,
    hotspots: [],
  };

  constructor(
    private readonly container: HTMLElement,
    private readonly machine: MachineObject,
    private readonly viewport: Viewport,
  ) {}

  setMarks(marks: MeshMarks): void {
    this.marks = marks;
    this.updateLayout();
  }

  /** A layout reads pixels back from the GPU, which is too slow for every frame of a gesture. */
  hideUntilIdle(): void {
    this.buttons.forEach(button => (button.hidden = true));
    this.scheduleLayout();
  }

  private findAnchors(): Map<string, Vector2[]> {
    const { machine, viewport } = this;
    const { hotspots, selectedNodeId } = this.marks;
    const nodeIds = new Set(hotspots.map(({ nodeId }) => nodeId));
    const anchors = findVisibleAnchors(machine, viewport, nodeIds);
    // The selection is drawn even where it is covered.
    if (selectedNodeId && !anchors.has(selectedNodeId)) {
      const center = machine.getSelectedCenter();
      const point = center && viewport.projectPoint(center);
      anchors.set(selectedNodeId, point ? [point] : []);
    }
    return anchors;
  }

  private updateLayout(): void {
    const anchors = this.findAnchors();
    const shown = new Map<string, Vector2>();
    const hasRoomAt = (point: Vector2): boolean =>
      shown.size < MAX_SHOWN_COUNT &&
      [...shown.values()].every(
        other => other.distanceTo(point) >= MIN_GAP_PIXELS,
      );
    for (const hotspot of this.marks.hotspots) {
      const point = anchors.get(hotspot.nodeId)?.find(hasRoomAt);
      if (point) {
        shown.set(hotspot.nodeId, point);
        this.placeButton(hotspot, point);
      }
    }
    this.buttons.forEach((button, id) => (button.hidden = !shown.has(id)));
  }

  private addButton(nodeId: string): HTMLButtonElement {
    const button = document.createElement('button');
    button.className = 'hotspot';
    button.value = nodeId;
    button.append(document.createElement('span'));
    this.container.append(button);
    this.buttons.set(nodeId, button);
    return button;
  }

  private placeButton(
    { nodeId, text, label }: MeshHotspot,
    { x, y }: Vector2,
  ): void {
    const button = this.buttons.get(nodeId) ?? this.addButton(nodeId);
    const isSelected = nodeId === this.marks.selectedNodeId;
    button.firstElementChild!.textContent = text;
    button.setAttribute('aria-label', label);
    button.setAttribute('aria-pressed', String(isSelected));
    button.style.transform = `translate(${x}px, ${y}px)`;
  }
}
