import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

export function IconButton({ icon, label, ...props }) {
  return (
    <Touchable aria-label={label} {...props}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}
