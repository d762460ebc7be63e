@page {
  size: A4;
  margin: 14mm;
}

/* Ruled in black, with room to write a score in each empty cell. */
@media print {
  :root {
    --ground: #fff;
    --card: transparent;
    --line: #000;
    --text: #000;
    --muted: #333;
    --accent: #000;
    --warning: #000;
    --sunken: #ccc;
  }
  body {
    max-width: none;
    padding: 0 1px;
  }
  header {
    margin: 0 0 5mm;
  }
  section {
    margin-bottom: 6mm;
    overflow: visible;
    border: 0;
    break-inside: avoid;
  }
  table {
    border: 1px solid var(--line);
    font-size: 11pt;
  }
  thead tr,
  .standings tr {
    height: 8mm;
  }
  .grid tbody tr {
    height: 9.5mm;
  }
  .grid th ~ td {
    width: 17mm;
  }
  .grid.tall th ~ td {
    width: 13mm;
  }
  .self {
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  .printed {
    display: block;
    font-size: 9pt;
  }
  .matches,
  nav,
  footer {
    display: none;
  }
}
