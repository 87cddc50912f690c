import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FigureLayer } from '@/components/drawing/FigureLayer';
import { PictureLayer } from '@/components/drawing/PictureLayer';
import { StrokeSurface } from '@/components/drawing/StrokeSurface';
import { wholeOf } from '@/domain/drawing/geometry';
import type { Figure } from '@/domain/drawing/scene';
import { cancelDrag, dragTo, press, release } from '@/domain/editor/dragging';
import { figuresOf } from '@/domain/editor/figures';
import { draggedMark, guidesOf, surround } from '@/domain/editor/guides';
import { inPaintOrder } from '@/domain/editor/layers';
import { toScreen, type Lens } from '@/domain/editor/lens';
import { shownMarks } from '@/domain/editor/marks';
import { setFrame, zoom } from '@/domain/editor/session';
import { AppError } from '@/domain/errors';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useTexts } from '@/hooks/useTexts';
import { onWheelZoom } from '@/services/device/wheel';
import { reportProblem } from '@/services/problems';

import { useAct, useSession } from './useEditor';

const NOTHING: Figure = { path: '' };
const REPAINT_AFTER_MS = 120;

function Picture({ baseFile, lens: { area, scale } }: { baseFile: string; lens: Lens }): ReactNode {
  const uri = useMediaUri(baseFile);
  const base = useSession((session) => session.base);
  const quarterTurns = useSession(({ edits }) => edits.quarterTurns);
  if (!uri) return null;
  return (
    <PictureLayer
      picture={{ uri, ...base, quarterTurns }}
      area={area}
      scale={scale}
      onError={() => reportProblem(new AppError('editor.errors.unreadable'))}
    />
  );
}

/** All marks but the one under the finger. Its figures are left blank, so that the others keep their places. */
function useRestingFigures(): Figure[] {
  const edits = useSession((session) => session.edits);
  const base = useSession((session) => session.base);
  const lifted = useSession(({ drag }) => (drag?.moved && drag.grip.on === 'mark' ? drag.grip.index : -1));
  const area = useSession(({ lens }) => lens.subject);
  const marks = shownMarks(edits, base);
  return inPaintOrder(marks, area).flatMap((mark) =>
    mark === marks[lifted] ? figuresOf(mark).map(() => NOTHING) : figuresOf(mark),
  );
}

/** Painting the picture and every mark anew takes longer than a frame, so while the lens moves the last painting is stretched. */
function RestingLayer({ baseFile }: { baseFile: string }): ReactNode {
  const lens = useSession((session) => session.lens);
  const [painted, setPainted] = useState(lens);
  // A turn, a crop or a new frame is a single step, and is painted at once.
  if (painted.subject !== lens.subject || painted.frame !== lens.frame) setPainted(lens);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(lens), REPAINT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [lens]);
  const figures = useRestingFigures();
  const { x, y } = toScreen(lens, painted.area);
  const transform = [{ translateX: x }, { translateY: y }, { scale: lens.scale / painted.scale }];
  return (
    <View
      className="absolute web:will-change-transform"
      style={{ ...painted.frame, transformOrigin: 'left top', transform }}
    >
      <Picture baseFile={baseFile} lens={painted} />
      <FigureLayer area={painted.area} scale={painted.scale} figures={figures} />
    </View>
  );
}

function DraggedMark(): ReactNode {
  const session = useSession((whole) => whole);
  const mark = draggedMark(session);
  return mark && <FigureLayer area={session.lens.area} scale={session.lens.scale} figures={figuresOf(mark)} />;
}

function Surround(): ReactNode {
  const lens = useSession((session) => session.lens);
  return <FigureLayer area={wholeOf(lens.frame)} scale={1} figures={[surround(lens)]} />;
}

function Guides(): ReactNode {
  const session = useSession((whole) => whole);
  const figures = guidesOf(session);
  return figures.length > 0 && <FigureLayer area={wholeOf(session.lens.frame)} scale={1} figures={figures} />;
}

export function EditorCanvas({ baseFile }: { baseFile: string }): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const view = useRef<View>(null);
  const count = useSession(({ edits }) => edits.marks.length);
  const isMeasured = useSession(({ lens }) => lens.frame.width > 0);
  useLayoutEffect(
    () => (view.current ? onWheelZoom(view.current, (factor, at) => act(zoom, factor, at)) : undefined),
    [act],
  );
  return (
    <StrokeSurface
      ref={view}
      label={t('editor.canvas', { count })}
      className="flex-1"
      onLayout={({ nativeEvent }) => act(setFrame, nativeEvent.layout)}
      onStart={(point) => act(press, point)}
      onMove={(point) => act(dragTo, point)}
      onEnd={() => act(release)}
      onCancel={() => act(cancelDrag)}
      onPinch={({ factor, from, to }) => act(zoom, factor, from, to)}
    >
      {isMeasured && (
        <>
          <RestingLayer baseFile={baseFile} />
          <DraggedMark />
          <Surround />
          <Guides />
        </>
      )}
    </StrokeSurface>
  );
}
