import { Pill } from '../ui/Accented';

/** Each of `pills` is `{ text, accent }`. */
export function StatusPills({ pills }) {
  return pills.map(({ text, accent }) => (
    <Pill key={text} accent={accent}>
      {text}
    </Pill>
  ));
}
