import { useState, type ReactNode } from 'react';
import { showOverlay } from './overlay';
import { Sheet } from './sheet';

interface SheetOptions<Result> {
  title?: string;
  renderContent: (close: (result: Result) => void) => ReactNode;
}

/** Resolves after the sheet has closed: with the result passed to `close`, or undefined if the user dismissed it. */
export function showSheet<Result>(options: SheetOptions<Result>): Promise<Result | undefined> {
  return showOverlay((close) => <ResultSheet {...options} onClose={close} />);
}

function ResultSheet<Result>({
  title,
  renderContent,
  onClose,
}: SheetOptions<Result> & { onClose: (result: Result | undefined) => void }): ReactNode {
  const [selection, setSelection] = useState<{ result: Result }>();
  return (
    <Sheet title={title} visible={!selection} onClose={() => onClose(selection?.result)}>
      {renderContent((result) => setSelection({ result }))}
    </Sheet>
  );
}
