<section class="centered">
  <h1>{{title}}</h1>
  <p>{{intro}}</p>
</section>
{{#each sections}}
<section class="card">
  <h2>{{title}}</h2>
  {{#each paragraphs}}
  <p>{{this}}</p>
  {{/each}}
</section>
{{/each}} {{links}}
