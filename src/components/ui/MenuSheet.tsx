/** A short list of actions or choices in a sheet. */
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Words, type Tone } from './Words';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  detail?: string;
  /** Makes it one of a set of choices. */
  checked?: boolean;
  /** Marks an action's present value, which can be chosen again. */
  current?: boolean;
}

export const MenuRow = ({ label, onPress, icon, tone, detail, checked, current }: MenuItem) => (
  <Row
    role={checked === undefined ? 'button' : 'radio'}
    aria-checked={checked}
    onPress={onPress}
    leading={icon && <Icon name={icon} size={24} tone={tone} />}
    mark={(checked || current) && <Icon name="checkmark" tone="accent" />}
  >
    <Words kind="option">{label}</Words>
    {!!detail && <Words kind="caption">{detail}</Words>}
  </Row>
);

interface Props {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export const MenuSheet = ({ title, items, onClose }: Props) => (
  <Sheet title={title} onClose={onClose}>
    {items.map((item, position) => (
      <MenuRow
        key={position}
        {...item}
        onPress={() => {
          onClose();
          item.onPress();
        }}
      />
    ))}
  </Sheet>
);
