import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StoredPicture } from '@/components/ui/StoredPicture';
import { Caption } from '@/components/ui/Type';
import type { Picture } from '@/domain/report/blocks';
import { useTexts } from '@/hooks/useTexts';
import { findLostPictures } from '@/services/photos/lostPictures';
import { reportProblem } from '@/services/problems';
import { joinFilled } from '@/utils/text';

/** A picture of the report, or the placeholder that the PDF has if its file is lost. */
export function PreviewPicture({ picture, aspectRatio }: { picture: Picture; aspectRatio: number }): ReactNode {
  const { t } = useTexts();
  const { file, label, caption } = picture;
  const [checked, setChecked] = useState<{ file: string; isLost: boolean }>();
  useEffect(() => {
    let wanted = true;
    findLostPictures([file]).then((lost) => wanted && setChecked({ file, isLost: lost.has(file) }), reportProblem);
    return () => {
      wanted = false;
    };
  }, [file]);
  const known = checked?.file === file ? checked : undefined;
  if (known?.isLost) {
    return (
      <View className="items-center justify-center bg-inset p-3">
        <Caption>{t('report.lostPicture', { name: label })}</Caption>
      </View>
    );
  }
  const style = { width: '100%', aspectRatio } as const;
  if (!known) return <View style={style} />;
  return <StoredPicture file={file} alt={joinFilled([label, caption], ': ')} contentFit="contain" style={style} />;
}
