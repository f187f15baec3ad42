<form class="card" method="post" action="/delete-account/codes?language={{language}}">
  <h1>{{title}}</h1>
  <p>{{intro}}</p>
  <label for="email">{{emailLabel}}</label>
  <input id="email" name="email" type="email" value="{{email}}" autocomplete="email" required />
  {{#if error}}
  <p class="error" role="alert">{{error}}</p>
  {{/if}}
  <button class="button">{{submitLabel}}</button>
</form>
{{#each sections}}
<section class="card">
  <h2>{{title}}</h2>
  <p>{{text}}</p>
</section>
{{/each}} {{links}}
