import { useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { FigureLayer } from '@/components/drawing/FigureLayer';
import { PictureLayer } from '@/components/drawing/PictureLayer';
import { StrokeSurface } from '@/components/drawing/StrokeSurface';
import { wholeOf } from '@/domain/drawing/geometry';
import type { Figure } from '@/domain/drawing/scene';
import { cancelDrag, dragTo, press, release } from '@/domain/editor/dragging';
import { figuresOf, inPaintOrder } from '@/domain/editor/figures';
import { draggedMark, guidesOf, surround } from '@/domain/editor/guides';
import { shownMarks } from '@/domain/editor/marks';
import { setFrame, zoom } from '@/domain/editor/session';
import { AppError } from '@/domain/errors';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useTexts } from '@/hooks/useTexts';
import { onWheelZoom } from '@/services/device/wheel';
import { reportProblem } from '@/services/problems';

import { useAct, useSession } from './useEditor';

const NOTHING: Figure = { path: '' };

function Picture({ baseFile }: { baseFile: string }): ReactNode {
  const uri = useMediaUri(baseFile);
  const { area, scale } = useSession(({ lens }) => lens);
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
  const marks = shownMarks(edits, base);
  return inPaintOrder(marks).flatMap((mark) =>
    mark === marks[lifted] ? figuresOf(mark).map(() => NOTHING) : figuresOf(mark),
  );
}

function RestingMarks(): ReactNode {
  const { area, scale } = useSession(({ lens }) => lens);
  return <FigureLayer area={area} scale={scale} figures={useRestingFigures()} />;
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
  useEffect(() => (view.current ? onWheelZoom(view.current, (factor, at) => act(zoom, factor, at)) : undefined), [act]);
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
          <Picture baseFile={baseFile} />
          <RestingMarks />
          <DraggedMark />
          <Surround />
          <Guides />
        </>
      )}
    </StrokeSurface>
  );
}
