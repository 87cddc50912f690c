import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { colors } from '@/config/tokens';

import { PDF_ZOOMS, type PdfViewProps } from './types';

const FIT_WIDTH = 0;
const FILL = { flex: 1, backgroundColor: colors.line };
/** The library's own words on both platforms, in any language. */
const NEEDS_PASSWORD = 'Password required';

/**
 * The library reopens the file whenever a property changes, and iOS then goes to the `page` property. So paging goes by
 * command, and that property catches up only together with the zoom.
 */
export function PdfView({ ref, uri, password, startPage, zoom, label, ...on }: PdfViewProps): ReactNode {
  const pdf = useRef<PdfRef>(null);
  const [reached, setReached] = useState(startPage);
  const [opening, setOpening] = useState({ page: startPage, zoom });
  if (opening.zoom !== zoom) setOpening({ page: reached, zoom });
  useImperativeHandle(ref, () => ({ goTo: (page) => pdf.current?.setPage(page) }));

  function notePage(page: number): void {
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
        onLoadComplete={(pageCount) => on.onOpened(pageCount)}
        onPageChanged={notePage}
        onError={({ message }) => on.onFailure(message.startsWith(NEEDS_PASSWORD) ? 'password' : 'damaged')}
      />
    </View>
  );
}
