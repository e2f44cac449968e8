import {AppText} from '../layout/AppText';
import {SpacedRow} from '../layout/Columns';

/** A live figure pinned above a form's save button. A null `value` shows a dash. */
export function FooterFigure({label, value}) {
  return (
    <SpacedRow accessible>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="strong" isTabular>
        {value ?? '–'}
      </AppText>
    </SpacedRow>
  );
}
