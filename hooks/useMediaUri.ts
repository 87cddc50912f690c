import { useEffect, useState } from 'react';

import { shownFileUri } from '@/services/media/shownFile';
import { reportProblem } from '@/services/problems';

/** A URI for a file of the media folder; undefined until it is known. */
export function useMediaUri(file: string): string | undefined {
  const [known, setKnown] = useState<{ file: string; uri: string }>();
  useEffect(() => {
    let wanted = true;
    shownFileUri(file).then(
      (uri) => wanted && uri && setKnown({ file, uri }),
      (error: unknown) => wanted && reportProblem(error),
    );
    return () => {
      wanted = false;
    };
  }, [file]);
  return known?.file === file ? known.uri : undefined;
}
