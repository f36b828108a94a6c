import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, type ReactElement } from 'react';

import { SetSheetContext } from './SheetHost';
import type { SheetContent } from './SheetPanel';

function OpenSheet(content: SheetContent): null {
  const { onClose } = content;
  const id = useId();
  const setSheet = useContext(SetSheetContext);
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => setSheet(id, content), [setSheet, id, content]);
  // A separate cleanup keeps the sheet's position in the stack when its content changes.
  useLayoutEffect(() => () => setSheet(id, null), [setSheet, id]);
  // A fault alert can open another screen, which this screen's sheet must not cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  return null;
}

interface SheetProps extends SheetContent {
  isVisible: boolean;
}

/** A bottom sheet. Its children mount in `SheetHost`, so they see that component's contexts. */
export function Sheet({ isVisible, ...content }: SheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...content} /> : null;
}
