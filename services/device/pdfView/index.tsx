import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { colors } from '@/config/tokens';

import { PDF_ZOOMS, type PdfViewProps } from './types';

const FIT_WIDTH = 0;
const FILL = { flex: 1, backgroundColor: colors.line };
/** The library's own words on both platforms, in any language. */
const NEEDS_PASSWORD = 'Password required';

/** iOS returns to any other page that the view was mounted with whenever its size changes, as for the keyboard. */
const mountingPage = (startPage: number): number => (Platform.OS === 'ios' ? 1 : startPage);

/**
 * The library reopens the file whenever a property changes, and iOS then goes to the `page` property. So paging goes by
 * command, and that property catches up only together with the zoom.
 */
export function PdfView({ ref, uri, password, startPage, zoom, label, ...on }: PdfViewProps): ReactNode {
  const pdf = useRef<PdfRef>(null);
  const hasStarted = useRef(mountingPage(startPage) === startPage);
  const [reached, setReached] = useState(startPage);
  const [opening, setOpening] = useState({ page: mountingPage(startPage), zoom });
  if (opening.zoom !== zoom) setOpening({ page: reached, zoom });
  useImperativeHandle(ref, () => ({ goTo: (page) => pdf.current?.setPage(page) }));

  function noteOpened(pageCount: number): void {
    if (!hasStarted.current) {
      hasStarted.current = true;
      pdf.current?.setPage(startPage);
    }
    on.onOpened(pageCount);
  }

  function notePage(page: number): void {
    if (!hasStarted.current) return;
    setReached(page);
    on.onPage(page);
  }

  return (
    <View aria-label={label} style={FILL}>
      <Pdf
        ref={pdf}
        source={{ uri }}
        password={password}
        page={opening.page}
        scale={opening.zoom}
        minScale={Math.min(...PDF_ZOOMS)}
        maxScale={Math.max(...PDF_ZOOMS)}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        style={FILL}
        renderActivityIndicator={() => <ActivityIndicator color={colors.brand} />}
        onLoadComplete={noteOpened}
        onPageChanged={notePage}
        onError={({ message }) => on.onFailure(message.startsWith(NEEDS_PASSWORD) ? 'password' : 'damaged')}
      />
    </View>
  );
}
