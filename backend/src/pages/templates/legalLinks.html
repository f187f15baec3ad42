<nav>
  {{#each links}}
  <a href="{{url}}">{{label}}</a>
  {{/each}}
</nav>
