import { useEditor, useEditorState } from '../editorSession';
import { ScanSheet } from '../scan/ScanSheet';
import { ConflictsSheet } from './ConflictsSheet';
import { CustomerSheet, LoyaltySheet } from './CustomerSheets';
import { DetailsSheet } from './DetailsSheet';
import { ItemSheet } from './ItemSheet';
import { LineSheet } from './LineSheet';
import { MoreSheet, SoldOutSheet } from './MoreSheet';
import { PromotionSheet } from './PromotionSheet';
import { MergeSheet, MoveSheet, SplitOrderSheet } from './TransferSheets';
import { VoidSheet } from './VoidSheet';

const SHEETS = {
  conflicts: ConflictsSheet,
  customer: CustomerSheet,
  details: DetailsSheet,
  item: ItemSheet,
  line: LineSheet,
  loyalty: LoyaltySheet,
  merge: MergeSheet,
  more: MoreSheet,
  move: MoveSheet,
  promotion: PromotionSheet,
  scan: ScanSheet,
  soldOut: SoldOutSheet,
  split: SplitOrderSheet,
  void: VoidSheet,
};

export const EditorSheets = () => {
  const editor = useEditor();
  const sheet = useEditorState((state) => state.sheet);
  if (!sheet) return null;
  const OpenSheet = SHEETS[sheet.name];
  return <OpenSheet {...sheet.props} onClose={() => editor.closeSheet(sheet)} />;
};
