import { DishRow } from "@dish/app/components/dishes/dish-row";
import { dishIdeaWords } from "@dish/app/components/taste/words";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { listDishIdeas } from "@dish/domain/taste/endpoints";
import { Section } from "@dish/ui/src/elements/section";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import type { Companion } from "./limits";

const MOST_SHOWN = 4;

interface DishIdeasProps {
  companion: Companion;
  onPick: (dishId: string) => void;
}

export function DishIdeas({ companion, onPick }: DishIdeasProps): ReactNode {
  const { t } = useLingui();
  const ideas = useApiQuery(listDishIdeas, { params: { id: companion.id } }).data?.items ?? [];
  if (ideas.length === 0) return null;
  return (
    <Section title={t`For the two of you`}>
      {ideas.slice(0, MOST_SHOWN).map((idea) => (
        <DishRow
          key={idea.id}
          dish={idea}
          reason={dishIdeaWords(idea, companion.displayName)}
          onPress={() => onPick(idea.id)}
        />
      ))}
    </Section>
  );
}
