import type { ReactElement } from 'react';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

interface TextCardProps {
  title: string;
  paragraphs?: readonly string[];
  bullets?: readonly string[];
}

/** One topic of a page that is there to be read. */
export function TextCard({ title, paragraphs, bullets }: TextCardProps): ReactElement {
  return (
    <Card gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} color="secondary">
          {paragraph}
        </Text>
      ))}
      {bullets?.map((bullet) => (
        <Row key={bullet} gap="sm" align="flex-start">
          <Text aria-hidden color="action">
            •
          </Text>
          <Text color="secondary" style={{ flex: 1 }}>
            {bullet}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
