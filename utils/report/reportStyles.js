import { html } from "./html";
import { PAGE_LAYOUT } from "./pageLayout";

/** Uses borders and SVG fills only, because a web view may leave backgrounds out of a print. */
export function renderStyles(colors) {
  const { contentHeight, contentWidth, fontSize, lineHeight, noteSpacing, noteWidth, topMargin } =
    PAGE_LAYOUT;

  return html`<style>
    @page {
      margin: 0;
    }
    * {
      margin: 0;
      padding: 0;
    }
    body {
      color: ${colors.text};
      font-family: Helvetica, Roboto, Arial, sans-serif;
      font-size: ${fontSize}px;
      line-height: ${lineHeight}px;
      overflow-wrap: break-word;
      -webkit-text-size-adjust: none;
    }
    .page {
      margin: 0 auto;
      max-height: ${contentHeight}px;
      overflow: hidden;
      padding-top: ${topMargin}px;
      width: ${contentWidth}px;
    }
    .page + .page {
      page-break-before: always;
    }
    header {
      align-items: flex-end;
      display: flex;
      justify-content: space-between;
      margin-bottom: 14px;
    }
    header > p {
      text-align: right;
    }
    h1 {
      font-size: 24px;
      letter-spacing: -0.5px;
      line-height: 30px;
    }
    h2 {
      align-items: baseline;
      border-bottom: 1px solid ${colors.text};
      display: flex;
      font-size: 13px;
      justify-content: space-between;
      margin: 20px 0 7px;
      padding-bottom: 4px;
    }
    h3 {
      font-size: inherit;
      white-space: nowrap;
    }
    svg {
      display: block;
    }
    li {
      margin: 0 0 3px 14px;
    }
    footer {
      border-top: 1px solid ${colors.divider};
      margin-top: 16px;
      padding-top: 8px;
    }
    .period {
      font-size: 13px;
    }
    .brand {
      color: ${colors.good};
      display: block;
      font-size: 15px;
    }
    .caption,
    .legend {
      color: ${colors.secondaryText};
      font-size: 10px;
      font-weight: normal;
    }
    .legend {
      display: flex;
      gap: 14px;
    }
    .outcome {
      align-items: center;
      display: flex;
      gap: 4px;
    }
    .outcome svg {
      height: 12px;
      width: 12px;
    }
    .metrics {
      display: grid;
      gap: 8px;
      grid-template-columns: 1.2fr 1fr 1fr 1fr;
    }
    .metrics p {
      border: 1px solid ${colors.outline};
      border-radius: 10px;
      padding: 8px 12px;
    }
    .metrics strong {
      display: block;
      font-size: 22px;
      line-height: 26px;
    }
    .months {
      display: grid;
      gap: 6px 16px;
      justify-content: space-evenly;
      text-align: center;
    }
    .months svg {
      fill: ${colors.secondaryText};
      text-anchor: middle;
      width: 100%;
    }
    .good {
      fill: ${colors.good};
    }
    .challenging {
      fill: ${colors.challenging};
      stroke: ${colors.challengingText};
      stroke-width: 0.4;
    }
    .unlogged {
      fill: none;
      stroke: ${colors.outline};
      stroke-width: 0.4;
    }
    .on-good {
      fill: ${colors.onGood};
      font-weight: bold;
    }
    .on-challenging {
      fill: ${colors.onChallenging};
      font-weight: bold;
    }
    .outside-period {
      fill: ${colors.outline};
    }
    .track {
      fill: ${colors.divider};
    }
    .columns {
      display: grid;
      gap: 28px;
      grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
    }
    .row {
      align-items: center;
      display: flex;
      height: 18px;
      white-space: nowrap;
    }
    .fill {
      flex: 1;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .weekday {
      min-width: 44px;
    }
    .rate {
      text-align: right;
      width: 40px;
    }
    .count {
      text-align: right;
      width: 66px;
    }
    .chart {
      fill: ${colors.secondaryText};
      font-size: 10px;
    }
    .chart path {
      stroke: ${colors.divider};
    }
    .chart circle {
      fill: ${colors.outline};
    }
    .chart polyline {
      fill: none;
      stroke: ${colors.text};
      stroke-linejoin: round;
      stroke-width: 1.5;
    }
    .note {
      align-items: flex-start;
      border-bottom: 1px solid ${colors.divider};
      display: flex;
      padding: ${(noteSpacing - 1) / 2}px 0;
    }
    .note .outcome {
      width: 88px;
    }
    .note p {
      width: ${noteWidth}px;
    }
  </style>`;
}
