import { isNamePart } from './personalNames';

const FUSED_TRADE =
  /^([a-z]{4,}?eria|abarrotes|miscelanea|farmacias?|restaurante|tacos|tortas|mariscos|carnitas|antojitos|hamburguesas|fonda|estetica|autolavado|refaccionaria|veterinaria|consultorio)([a-z]{4,})$/;
const FUSED_ARTICLE = /^((?:las|y)(?=[^aeiou])|el|la|los|dona|don)([a-z]{4,})$/;

/** Restores the spaces that a payment processor removed: `taquerialosprimos` is three words. */
export function splitFusedName(word: string): string[] {
  const [, trade, remainder] = FUSED_TRADE.exec(word) ?? [];
  if (!trade || !remainder) return [word];
  const [, article, name] = FUSED_ARTICLE.exec(remainder) ?? [];
  const isPersonalName = isNamePart(remainder);
  return article && name && !isPersonalName ? [trade, article, name] : [trade, remainder];
}
