import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Body } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';
import { PDF_ZOOMS } from '@/services/device/pdfView/types';

interface PdfControlsProps {
  page: number;
  pageCount: number;
  zoom: number;
  onPage: (page: number) => void;
  onZoom: (zoom: number) => void;
}

export function PdfControls({ page, pageCount, zoom, onPage, onZoom }: PdfControlsProps): ReactNode {
  const { t } = useTexts();
  const [typed, setTyped] = useState<string | null>(null);
  const smaller = [...PDF_ZOOMS].reverse().find((step) => step < zoom);
  const larger = PDF_ZOOMS.find((step) => step > zoom);

  function jump(): void {
    if (typed) onPage(Math.min(pageCount, Math.max(1, Number(typed))));
    setTyped(null);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-center border-b border-line bg-card px-1 py-1">
      <Button
        iconOnly
        variant="quiet"
        icon="chevron-up"
        label={t('documents.viewer.pageBefore')}
        disabled={page <= 1}
        onPress={() => onPage(page - 1)}
      />
      <TextInput
        aria-label={t('documents.viewer.page')}
        inputMode="numeric"
        enterKeyHint="go"
        selectTextOnFocus
        maxLength={6}
        value={typed ?? String(page)}
        onChangeText={(text) => setTyped(text.replace(/\D/g, ''))}
        onBlur={jump}
        className="min-h-12 w-16 rounded-control border border-edge bg-card text-center text-field text-title"
      />
      <Body className="px-2">{t('documents.viewer.ofPages', { total: pageCount })}</Body>
      <Button
        iconOnly
        variant="quiet"
        icon="chevron-down"
        label={t('documents.viewer.pageAfter')}
        disabled={page >= pageCount}
        onPress={() => onPage(page + 1)}
      />
      <Button
        iconOnly
        variant="quiet"
        icon="zoom-out"
        label={t('photos.zoomOut')}
        disabled={!smaller}
        onPress={() => onZoom(smaller ?? zoom)}
      />
      <Button
        iconOnly
        variant="quiet"
        icon="zoom-in"
        label={t('photos.zoomIn')}
        disabled={!larger}
        onPress={() => onZoom(larger ?? zoom)}
      />
    </View>
  );
}
