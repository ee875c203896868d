module.exports = {
  arrowParens: "avoid",
  bracketSameLine: true,
  quoteProps: "consistent",
  trailingComma: "all",
};
