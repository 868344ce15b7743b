import type { SgNode } from '@ast-grep/napi';

import { findCaptures } from '../findCaptures';
import { getChildren, getChildText } from '../syntaxTree';

interface ObjcMessage {
  receiver: string;
  selector: string;
}

/** Reduces `setIcon:(double)iconId resolve:resolve` to `setIcon:resolve:`. */
function parseSelector(signature: string): string {
  return signature.match(/\w+:/g)?.join('') ?? signature.trim();
}

/** Lists the instance methods that Objective-C `source` declares or defines. */
export function parseDeclaredSelectors(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)[;{]/gm).map(declaration =>
    parseSelector(declaration.replace(/\([^)]*\)/g, ' ')),
  );
}

/** Lists the messages that Objective-C `source` sends to a class. */
export function parseClassMessages(source: string): ObjcMessage[] {
  return Array.from(source.matchAll(/\[([A-Z]\w+)\s([^[\]]+)\]/g), match => ({
    receiver: match[1],
    selector: parseSelector(match[2]),
  }));
}

/** Returns the selector that Swift derives for an `@objc` method. */
export function deriveSwiftSelector(method: SgNode): string {
  const labels = getChildren(method, 'parameter').map((parameter, index) => {
    const label = getChildText(parameter, 'simple_identifier');
    if (label === '_') {
      return ':';
    }
    return index === 0
      ? `With${label[0].toUpperCase()}${label.slice(1)}:`
      : `${label}:`;
  });
  return getChildText(method, 'simple_identifier') + labels.join('');
}
