import { distance, midpoint, type Point } from './geometry';

export interface Contact extends Point {
  id: number;
}

/** One step of two fingers: the spot between them went `from` → `to`, and their distance grew by `factor`. */
export interface Pinch {
  from: Point;
  to: Point;
  factor: number;
}

export interface StrokeHandlers {
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  /** The pen was lifted. */
  onEnd: () => void;
  /** The stroke was no stroke: a pinch began, it was a resting hand, or the system took the touch. */
  onCancel: () => void;
  /** Without it, further fingers are ignored. */
  onPinch?: (pinch: Pinch) => void;
}

interface Landing {
  id: number;
  start: Point;
  isStylus: boolean;
}

/** In points. A resting hand shifts less than this. */
const RESTING_SLACK = 10;

const pointOf = ({ x, y }: Point): Point => ({ x, y });

/**
 * Sorts raw touches into one stroke or a pinch. After a pinch nothing is drawn until every finger has lifted. A stylus
 * draws whatever else lies on the screen.
 */
export class TouchSorter {
  private readonly contacts = new Map<number, Point>();
  private pen: (Landing & { hasMoved: boolean }) | null = null;
  /** Later touches that the device cannot tell from the pen. If one moves first, the pen was a resting hand. */
  private readonly rivals = new Map<number, Landing>();

  constructor(private handlers: StrokeHandlers) {}

  reportTo(handlers: StrokeHandlers): void {
    this.handlers = handlers;
  }

  down(changed: Contact[], isStylus = false): void {
    for (const contact of changed) {
      const { pen } = this;
      const landing = { id: contact.id, start: pointOf(contact), isStylus };
      if (this.contacts.size === 0 || (isStylus && !pen?.isStylus)) this.startStroke(landing);
      else if (this.handlers.onPinch && !pen?.isStylus) {
        this.contacts.set(landing.id, landing.start);
        this.dropStroke();
      } else if (isStylus === pen?.isStylus) this.rivals.set(landing.id, landing);
    }
  }

  move(changed: Contact[]): void {
    const [a, b] = this.contacts.values();
    for (const contact of changed) this.follow(contact);
    const [c, d] = this.contacts.values();
    if (!a || !b || !c || !d) return;
    const factor = Math.max(1, distance(c, d)) / Math.max(1, distance(a, b));
    this.handlers.onPinch?.({ from: midpoint(a, b), to: midpoint(c, d), factor });
  }

  up(changed: Contact[]): void {
    for (const contact of changed) {
      this.forget(contact.id);
      if (contact.id !== this.pen?.id) continue;
      this.pen = null;
      this.handlers.onMove(pointOf(contact));
      this.handlers.onEnd();
    }
  }

  /** The gesture is over, whether or not each finger was reported as lifted. */
  finish(): void {
    this.up([...this.contacts].map(([id, point]) => ({ id, ...point })));
  }

  /** The system took these touches, or all. It takes that of a hand while the stylus writes on. */
  cancel(ids = [...this.contacts.keys()]): void {
    for (const id of ids) {
      this.forget(id);
      if (id === this.pen?.id) this.dropStroke();
    }
  }

  private follow(contact: Contact): void {
    const hasLeft = ({ start }: Landing): boolean => distance(start, contact) > RESTING_SLACK;
    const rival = this.rivals.get(contact.id);
    if (rival && this.pen?.hasMoved === false && hasLeft(rival)) this.startStroke(rival);
    if (this.contacts.has(contact.id)) this.contacts.set(contact.id, pointOf(contact));
    if (contact.id !== this.pen?.id) return;
    this.pen.hasMoved ||= hasLeft(this.pen);
    this.handlers.onMove(pointOf(contact));
  }

  private forget(id: number): void {
    this.contacts.delete(id);
    this.rivals.delete(id);
  }

  /** Whatever else is down is ignored from here on. */
  private startStroke(landing: Landing): void {
    this.cancel();
    this.rivals.clear();
    this.contacts.set(landing.id, landing.start);
    this.pen = { ...landing, hasMoved: false };
    this.handlers.onStart(landing.start);
  }

  private dropStroke(): void {
    if (!this.pen) return;
    this.pen = null;
    this.handlers.onCancel();
  }
}
