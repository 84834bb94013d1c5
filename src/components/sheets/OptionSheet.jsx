import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** Offers one of `options`, which are those of OptionList. */
export function OptionSheet({ isVisible, title, options, value, onChange, onClose, children }) {
  function selectOption(selectedValue) {
    onClose();
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <OptionList label={title} options={options} value={value} onSelect={selectOption} />
      {children}
    </Sheet>
  );
}
