import { XMLValidator } from "fast-xml-parser";
import { Language, Parser, type Node } from "web-tree-sitter";
import { listNativeFiles, readText } from "./projectFiles";

function findErrorNode(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findErrorNode(child) : node;
}

async function checkSources(
  grammar: string,
  pattern: RegExp,
): Promise<string[]> {
  const parser = new Parser().setLanguage(
    await Language.load(
      `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
    ),
  );
  return listNativeFiles(pattern).flatMap(path => {
    const root = parser.parse(readText(path))!.rootNode;
    return root.hasError
      ? `${path}:${findErrorNode(root).startPosition.row + 1}: syntax error`
      : [];
  });
}

function checkXml(path: string): string[] {
  const result = XMLValidator.validate(readText(path));
  return result === true
    ? []
    : [`${path}:${result.err.line}: ${result.err.msg}`];
}

function checkJson(path: string): string[] {
  try {
    JSON.parse(readText(path));
    return [];
  } catch (error) {
    return [`${path}: ${error}`];
  }
}

export async function checkSyntax(): Promise<string[]> {
  await Parser.init();
  return [
    ...(await checkSources("swift", /\.swift$/)),
    ...(await checkSources("kotlin", /\.kt$/)),
    ...listNativeFiles(
      /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/,
    ).flatMap(checkXml),
    ...listNativeFiles(/\.(json|xcstrings)$/).flatMap(checkJson),
  ];
}
