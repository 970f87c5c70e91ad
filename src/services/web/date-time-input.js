import moment from 'moment';

import { colors, radii, sizes, spacing, typography } from '../../theme';
import { buildScalableTextStyle } from '../../theme/scalable-text';

const MODES = {
  date: { format: moment.HTML5_FMT.DATE, type: 'date' },
  datetime: { format: moment.HTML5_FMT.DATETIME_LOCAL, type: 'datetime-local' },
};

export function DateTimeInput({ label, maximumDate, minimumDate, mode, onChange, value }) {
  const { format, type } = MODES[mode];
  const formatValue = (date) => (date ? moment(date).format(format) : '');

  function handleChange({ target }) {
    const date = moment(target.value, format, true);

    onChange(date.isValid() ? date.toDate() : null);
  }

  return (
    <input
      aria-label={label}
      max={formatValue(maximumDate) || '9999-12-31T23:59'.slice(0, format.length)}
      min={formatValue(minimumDate)}
      style={inputStyle}
      type={type}
      value={formatValue(value)}
      onChange={handleChange}
    />
  );
}

const inputStyle = {
  background: colors.surface,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.field,
  boxSizing: 'border-box',
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: buildScalableTextStyle(typography.body, 2).fontSize,
  minHeight: sizes.button,
  minWidth: 0,
  padding: `0 ${spacing.md}px`,
  width: '100%',
};
