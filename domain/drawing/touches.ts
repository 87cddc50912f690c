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
  /** The stroke was no stroke: a pinch began, or the system took the touch. */
  onCancel: () => void;
  /** Without it, further fingers are ignored. */
  onPinch?: (pinch: Pinch) => void;
}

const pointOf = ({ x, y }: Point): Point => ({ x, y });

/** Sorts raw touches into one stroke or a pinch. After a pinch nothing is drawn until every finger has lifted. */
export class TouchSorter {
  private readonly contacts = new Map<number, Point>();
  private pen: { id: number; isStylus: boolean } | null = null;

  constructor(private handlers: StrokeHandlers) {}

  reportTo(handlers: StrokeHandlers): void {
    this.handlers = handlers;
  }

  down(changed: Contact[], isStylus = false): void {
    for (const contact of changed) {
      // A hand that comes to rest beside the stylus is no second finger.
      if (this.pen && (this.pen.isStylus || !this.handlers.onPinch)) continue;
      this.contacts.set(contact.id, pointOf(contact));
      if (this.contacts.size > 1) this.dropStroke();
      else {
        this.pen = { id: contact.id, isStylus };
        this.handlers.onStart(pointOf(contact));
      }
    }
  }

  move(changed: Contact[]): void {
    const [a, b] = this.contacts.values();
    for (const contact of changed) {
      if (this.contacts.has(contact.id)) this.contacts.set(contact.id, pointOf(contact));
      if (contact.id === this.pen?.id) this.handlers.onMove(pointOf(contact));
    }
    const [c, d] = this.contacts.values();
    if (!a || !b || !c || !d) return;
    const factor = Math.max(1, distance(c, d)) / Math.max(1, distance(a, b));
    this.handlers.onPinch?.({ from: midpoint(a, b), to: midpoint(c, d), factor });
  }

  up(changed: Contact[]): void {
    for (const contact of changed) {
      this.contacts.delete(contact.id);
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

  cancel(): void {
    this.contacts.clear();
    this.dropStroke();
  }

  private dropStroke(): void {
    if (!this.pen) return;
    this.pen = null;
    this.handlers.onCancel();
  }
}
