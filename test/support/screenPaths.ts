import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const NAVIGATORS = join(import.meta.dirname, '../../app/src/navigation');

/** The address of every screen. It reads the navigators' source, which Node can't import. */
export function everyScreenPath(): string[] {
  return ['RootStack.tsx', 'Tabs.tsx']
    .flatMap((name) => {
      const source = readFileSync(join(NAVIGATORS, name), 'utf8');
      return screensIn(ts.createSourceFile(name, source, ts.ScriptTarget.Latest, true));
    })
    .map(pathOf)
    .filter((path) => path !== '/tabs');
}

function screensIn(node: ts.Node): ts.ObjectLiteralElementLike[] {
  const isScreens = ts.isPropertyAssignment(node) && node.name.getText() === 'screens';
  return isScreens && ts.isObjectLiteralExpression(node.initializer)
    ? [...node.initializer.properties]
    : node.getChildren().flatMap(screensIn);
}

function pathOf(screen: ts.ObjectLiteralElementLike): string {
  const chosen = /linking: '([\w-]+)/.exec(screen.getText())?.[1];
  const name = screen.name?.getText() ?? '';
  if (name === 'Home' || name === 'Welcome') return '/';
  return `/${chosen ?? name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`;
}
