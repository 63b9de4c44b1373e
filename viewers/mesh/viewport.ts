import {
  type Box3,
  DirectionalLight,
  HemisphereLight,
  MathUtils,
  type Object3D,
  PerspectiveCamera,
  Raycaster,
  Scene,
  Sphere,
  Vector2,
  Vector3,
  WebGLRenderer,
  WebGLRenderTarget,
} from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';

/** Across the shorter side, so that a fitted sphere stays in view at any aspect ratio. */
const FIELD_OF_VIEW_DEGREES = 30;
const DISTANCE_PER_RADIUS =
  1 / Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
const MAX_PIXEL_RATIO = 2;
const ZOOM_RANGE = { min: 1 / 3, max: 500 };
export const HOME_DIRECTION = new Vector3(0.8, 0.65, 1.2).normalize();

/** The camera, its gestures and the canvas. Draws only after a change. */
export class Viewport {
  readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
  readonly renderer = new WebGLRenderer({ alpha: true, antialias: true });
  private readonly scene = new Scene();
  private readonly controls: OrbitControls;
  private readonly sceneSphere = new Sphere(new Vector3(), 1);
  private isFrameRequested = false;

  constructor(
    private readonly container: HTMLElement,
    content: Object3D,
    private readonly onViewChange: () => void,
  ) {
    const headlight = new DirectionalLight('white', 1.9);
    headlight.position.set(-0.5, 0.8, 1);
    this.camera.add(headlight, headlight.target);
    this.scene.add(
      content,
      this.camera,
      new HemisphereLight('white', 'gray', 1.3),
    );
    container.prepend(this.renderer.domElement);
    this.renderer.setPixelRatio(Math.min(devicePixelRatio, MAX_PIXEL_RATIO));
    this.controls = new OrbitControls(this.camera, container);
    this.controls.zoomToCursor = true;
    this.controls.addEventListener('change', () => {
      this.requestFrame();
      onViewChange();
    });
    new ResizeObserver(() => this.resize()).observe(container);
  }

  /** Scales the camera's position with the scene, so that exploding keeps the same parts in view. */
  setSceneBounds(bounds: Box3): void {
    const previous = this.sceneSphere.clone();
    const { center, radius } = bounds.getBoundingSphere(this.sceneSphere);
    for (const point of [this.camera.position, this.controls.target]) {
      point
        .sub(previous.center)
        .multiplyScalar(radius / previous.radius)
        .add(center);
    }
    this.controls.minDistance = (radius * DISTANCE_PER_RADIUS) / ZOOM_RANGE.max;
    this.controls.maxDistance = (radius * DISTANCE_PER_RADIUS) / ZOOM_RANGE.min;
    this.requestFrame();
  }

  /** `direction` points from the target to the camera, and defaults to the current one. */
  fitBounds(
    bounds: Box3,
    direction = this.camera.getWorldDirection(new Vector3()).negate(),
  ): void {
    const { center, radius } = bounds.getBoundingSphere(new Sphere());
    if (radius > 0) {
      this.controls.target.copy(center);
      this.camera.position
        .copy(center)
        .addScaledVector(direction, radius * DISTANCE_PER_RADIUS);
      this.controls.update();
    }
  }

  createRaycaster({ clientX, clientY }: PointerEvent): Raycaster {
    const { clientWidth, clientHeight } = this.container;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(
      new Vector2(
        (2 * clientX) / clientWidth - 1,
        1 - (2 * clientY) / clientHeight,
      ),
      this.camera,
    );
    return raycaster;
  }

  /** CSS pixels from the container's top left, or null outside the view. */
  projectPoint(point: Vector3): Vector2 | null {
    const { x, y, z } = point.clone().project(this.camera);
    const { clientWidth, clientHeight } = this.container;
    return [x, y, z].every(value => Math.abs(value) <= 1)
      ? new Vector2(((x + 1) * clientWidth) / 2, ((1 - y) * clientHeight) / 2)
      : null;
  }

  /** Draws offscreen, and returns 0xRRGGBB for each square of `cellPixels`, from the bottom row up. */
  sampleColors(cellPixels: number): {
    colors: Uint32Array;
    width: number;
    height: number;
  } {
    const width = Math.ceil(this.container.clientWidth / cellPixels) || 1;
    const height = Math.ceil(this.container.clientHeight / cellPixels) || 1;
    const target = new WebGLRenderTarget(width, height);
    const rgba = new Uint8Array(width * height * 4);
    this.renderer.setRenderTarget(target);
    this.render();
    this.renderer.readRenderTargetPixels(target, 0, 0, width, height, rgba);
    this.renderer.setRenderTarget(null);
    target.dispose();
    const view = new DataView(rgba.buffer);
    const colors = new Uint32Array(width * height).map(
      (_, index) => view.getUint32(index * 4) / 0x100,
    );
    return { colors, width, height };
  }

  requestFrame(): void {
    if (!this.isFrameRequested) {
      this.isFrameRequested = true;
      requestAnimationFrame(() => {
        this.isFrameRequested = false;
        this.render();
      });
    }
  }

  private resize(): void {
    const { clientWidth, clientHeight } = this.container;
    if (clientWidth > 0 && clientHeight > 0) {
      this.camera.aspect = clientWidth / clientHeight;
      this.camera.zoom = Math.min(this.camera.aspect, 1);
      this.renderer.setSize(clientWidth, clientHeight);
      this.render();
      this.onViewChange();
    }
  }

  private render(): void {
    const { camera, sceneSphere } = this;
    camera.near = this.controls.getDistance() / 50;
    camera.far =
      camera.position.distanceTo(sceneSphere.center) + sceneSphere.radius;
    camera.updateProjectionMatrix();
    this.renderer.render(this.scene, camera);
  }
}
