/* Sized from the screen, so that any TV shows the same two columns at the same size. */
@media screen and (min-width: 900px) and (min-height: 480px) and (min-aspect-ratio: 4/3) {
  html {
    font-size: 1.6vw;
  }
  @media (min-aspect-ratio: 16/9) {
    html {
      font-size: 2.84vh;
    }
  }

  body {
    max-width: none;
    height: 100vh;
    padding: 0.8rem 1rem 0;
    overflow: hidden;
  }
  main {
    display: flex;
    flex-direction: column;
    height: calc(100vh - 2.6rem);
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin: 0 0.5rem 0.3rem;
    white-space: nowrap;
  }
  header > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  header h1 {
    margin-right: 1.5rem;
    font-size: 1.9rem;
  }

  #panels {
    display: grid;
    flex: 1;
    grid-auto-flow: column;
    grid-auto-columns: minmax(50%, 1fr);
    grid-template-rows: repeat(2, minmax(0, 1fr));
    overflow: hidden;
  }
  section {
    margin: 0.4rem;
    overflow: hidden;
    border-radius: 0.6rem;
  }
  /* A few panels share out the whole height. */
  .tall,
  .courts,
  .standings:first-child:nth-last-child(3),
  section:only-child,
  section:first-child:nth-last-child(2),
  section:nth-child(2):last-child {
    grid-row: span 2;
  }
  table {
    font-size: 1rem;
  }
  tr {
    height: 1.9rem;
  }
  .tall tr,
  .thirds tr {
    height: 2.14rem;
  }
  .standings.tall table {
    font-size: 1.15rem;
  }
  .grid table {
    height: 100%;
  }
  .grid.tall table {
    font-size: 0.85rem;
  }
  .standings th ~ td {
    width: 3.6em;
  }
  .standings .rank {
    width: 2.5em;
  }
  .names {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 1;
  }
  .long,
  .grid.tall .names {
    -webkit-line-clamp: 2;
  }
  .long {
    font-size: 0.78rem;
    line-height: 1.15;
  }
  .standings .long {
    word-break: break-all;
    font-size: 0.9em;
    -webkit-line-clamp: 1;
  }
  .courts:not(.tall) tbody tr {
    height: 4.1rem;
  }
  .courts:not(.tall) .names {
    font-size: 1.05rem;
    line-height: 1.35;
  }
  #panels.thirds {
    grid-template-columns: 50% 25% 25%;
  }
  .thirds .standings {
    grid-row: span 2;
  }
  #panels.thirds .standings table {
    font-size: 0.9rem;
  }
  .thirds .standings th ~ :not(:last-child) {
    display: none;
  }
  .thirds .standings .points {
    width: 2.9em;
  }

  nav {
    display: none;
  }
  footer {
    height: 1.6rem;
    margin-left: 0.5rem;
    font-size: 0.65rem;
  }
  #connection {
    font-size: 1rem;
  }
  #position {
    margin-right: 1rem;
  }
  button {
    min-height: 1.6rem;
    padding: 0 0.5rem;
    color: var(--muted);
  }
  .turns .turning {
    display: block;
  }
}
