import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

interface ShowMoreProps<Item> {
  items: Item[];
  first: number;
  children(shown: Item[]): ReactNode;
}

/** The first few of a list that is all at hand, and a button that shows as many again. */
export function ShowMore<Item>({ items, first, children }: ShowMoreProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button variant="ghost" label={t('showMore')} onPress={() => setCount(count * 2)} />
      )}
    </>
  );
}
