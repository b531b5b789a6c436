import type { ReactElement } from 'react';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { Card } from './Card';
import { ListRow } from './ListRow';

export interface Link {
  readonly title: string;
  readonly detail: string;
  readonly url: string;
}

interface LinkCardProps {
  links: readonly Link[];
}

export function LinkCard({ links }: LinkCardProps): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <Card>
      {links.map(({ title, detail, url }) => (
        <ListRow
          key={url}
          icon="open-in-new"
          title={title}
          subtitle={detail}
          trailing={null}
          onPress={() => openUrl(url)}
        />
      ))}
    </Card>
  );
}
