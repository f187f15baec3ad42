<form class="card" method="post" action="/delete-account?language={{language}}">
  <h1>{{title}}</h1>
  <p>{{intro}}</p>
  <input name="email" type="hidden" value="{{email}}" />
  <label for="code">{{codeLabel}}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
  {{#if error}}
  <p class="error" role="alert">{{error}}</p>
  {{/if}}
  <button class="button destructive">{{submitLabel}}</button>
  <p class="caption centered">{{warning}}</p>
</form>
<form class="centered" method="post" action="/delete-account/codes?language={{language}}">
  <input name="email" type="hidden" value="{{email}}" />
  <button class="link">{{resendLabel}}</button>
</form>
