import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {colors, space, TAP_TARGET} from '../../styles/tokens';
import {Row, Stack} from './Layout';
import {Tap} from './Tap';
import {Caption, MAX_TEXT_SCALE, Text} from './Text';

export interface Column<Item> {
  title: string;
  /** For screen readers, where the title is an abbreviation. */
  name?: string;
  strong?: boolean;
  onPress?(): void;
  cell(item: Item): string | number;
}

interface TableProps<Item> {
  title: string;
  /** Tighter rows, for a table with nothing to tap. */
  dense?: boolean;
  items: readonly Item[];
  columns: readonly Column<NoInfer<Item>>[];
  headOf(item: Item): {label: string; detail?: string; onPress?(): void};
}

const DIGIT_WIDTH = 9.1;

// A percent sign is half as wide again as a digit.
const digitsIn = (text: string) => text.length + (text.includes('%') ? 0.6 : 0);

/** Numbers that scroll sideways beside a first column that stays put. */
export function Table<Item>({
  title,
  dense,
  items,
  columns,
  headOf,
}: TableProps<Item>) {
  const scale = Math.max(
    1,
    Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE),
  );
  const line = [
    styles.line,
    {height: (dense ? space.xxl : TAP_TARGET) * scale},
  ];
  const rows = items.map(item => ({
    ...headOf(item),
    cells: columns.map(column => String(column.cell(item))),
  }));
  const widths = columns.map((column, index) => {
    const longest = Math.max(
      column.title.length,
      ...rows.map(row => digitsIn(row.cells[index]!)),
    );
    return [
      styles.cell,
      {
        width: Math.max(
          column.onPress ? TAP_TARGET : 0,
          longest * DIGIT_WIDTH * scale + space.md,
        ),
      },
    ];
  });

  return (
    <Row top gap="xs">
      <Stack style={styles.heads}>
        <Stack style={line}>
          <Caption lines={1}>{title}</Caption>
        </Stack>
        {rows.map(({label, detail, onPress}, index) => {
          const head = (
            <>
              <Text weight="semibold" lines={1}>
                {label}
              </Text>
              {detail ? <Caption lines={1}>{detail}</Caption> : null}
            </>
          );
          return onPress ? (
            <Tap key={index} onPress={onPress} style={[line, styles.ruled]}>
              {head}
            </Tap>
          ) : (
            <Stack key={index} style={[line, styles.ruled]}>
              {head}
            </Stack>
          );
        })}
      </Stack>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cell}>
        <Stack style={styles.cell}>
          <Stack style={[line, styles.cells]}>
            {columns.map(({title: short, name, onPress}, index) => {
              const heading = (
                <Caption align="right" lines={1}>
                  {short}
                </Caption>
              );
              return onPress ? (
                <Tap
                  key={index}
                  label={`About ${name ?? short}`}
                  onPress={onPress}
                  style={widths[index]}>
                  {heading}
                </Tap>
              ) : (
                <Stack key={index} style={widths[index]}>
                  {heading}
                </Stack>
              );
            })}
          </Stack>
          {rows.map(({label, cells}, rowIndex) => (
            <Stack
              key={rowIndex}
              accessible
              role="group"
              aria-label={`${label}: ${columns.map((column, index) => `${column.name ?? column.title} ${cells[index]}`).join(', ')}`}
              style={[line, styles.cells, styles.ruled]}>
              {columns.map(({strong}, index) => (
                <Text
                  key={index}
                  tabular
                  align="right"
                  weight={strong ? 'bold' : 'regular'}
                  tone={strong ? 'primary' : 'body'}
                  style={widths[index]}>
                  {cells[index]}
                </Text>
              ))}
            </Stack>
          ))}
        </Stack>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  heads: {maxWidth: '42%'},
  scroller: {marginLeft: -space.xs},
  line: {justifyContent: 'center'},
  ruled: {borderTopWidth: 1, borderColor: colors.raised},
  cells: {flexDirection: 'row', alignItems: 'center'},
  cell: {flexGrow: 1},
});
