import type { LegalDocument } from '@derkenar/contract';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface LegalSectionsProps {
  document: LegalDocument;
  /** The icon of the section at the same index. */
  icons?: LucideIcon[];
}

/** A document's summary, and a card for each section. */
export function LegalSections({ document, icons = [] }: LegalSectionsProps): ReactElement {
  return (
    <>
      <Text variant="quote" tone="secondary">
        {document.summary}
      </Text>
      {document.sections.map(({ heading, paragraphs }, index) => (
        <Card key={heading} accessible tabIndex={0} style={styles.section}>
          <View style={styles.header}>
            {icons[index] && <IconTile icon={icons[index]} />}
            <Text role="heading" variant="subheading" style={styles.heading}>
              {heading}
            </Text>
          </View>
          {paragraphs.map(text => (
            <Text key={text} selectable tone="secondary">
              {text}
            </Text>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { flex: 1 },
});
