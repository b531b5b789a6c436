import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { AppText } from '../../../components/AppText';
import type { FieldEnvironment } from '../../../engine/template/fieldEnvironment';
import { declareContainer } from '../../../engine/template/layerScopes';
import type { ContainerLayer } from '../../../types/layer';
import { AddVariableButton } from '../customise/AddVariableButton';
import { VariableField } from '../customise/VariableField';

interface ContainerFormulasProps {
  layer: ContainerLayer;
  /** That of the container's own fields. */
  environment: FieldEnvironment;
}

/** The formula variables that a group or series declares for the layers inside it. */
export function ContainerFormulas({ layer, environment }: ContainerFormulasProps): ReactElement {
  return (
    <>
      <Section title="Formulas">
        <AppText variant="caption" color="textHint">
          {layer.kind === 'series'
            ? `Worked out once for each repeat, with {${layer.props.indexName}} counting from 1. Layers inside read them as {var.name}.`
            : 'Worked out once. Layers inside read them as {var.name}.'}
        </AppText>
      </Section>
      {declareContainer(environment.scope, layer)
        .variableScopes.filter(({ variable }) => variable.type === 'formula')
        .map(scope => (
          <VariableField
            key={scope.variable.name}
            ownerId={layer.id}
            scope={scope}
            context={environment.context}
            isEditable
          />
        ))}
      <AddVariableButton ownerId={layer.id} />
    </>
  );
}
